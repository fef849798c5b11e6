import { createRoot } from 'react-dom/client';

import { BRAND_IMAGES } from './brandImages';
import { DEMO_IMAGES } from './demoImages';

const container = document.body.appendChild(document.createElement('main'));

createRoot(container).render(
  [...BRAND_IMAGES, ...DEMO_IMAGES].map(({ path, width, height, pixelRatio, content }) => (
    <svg
      key={path}
      data-path={path}
      display="block"
      width={width * pixelRatio}
      height={height * pixelRatio}
      viewBox={`0 0 ${width} ${height}`}
    >
      {content}
    </svg>
  ))
);
