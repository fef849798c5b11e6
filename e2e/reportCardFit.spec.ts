import type { ClientSeed } from '@dev/data/seedTypes';

import type { Phone } from './support/Phone';
import { DEMO_LOGO } from './support/demoFiles';
import { expect, test } from './support/fixtures';
import { openLatestVisit, openSeededStay } from './support/reportCards';
import {
  createDensestClient,
  createWidestClient,
  LONGEST_BUSINESS_NAME,
  LONGEST_NOTES,
} from './support/reportSeeds';

/** Measures the card at the moment of its capture, in the units of the 360×450 design. */
async function measureCard(phone: Phone, client: ClientSeed) {
  await openSeededStay(phone, client, { businessName: LONGEST_BUSINESS_NAME, logo: DEMO_LOGO });
  // A failed capture leaves the fitted card mounted.
  await phone.setOutcomes({ cardCapture: 'failure' });
  await openLatestVisit(phone);
  await phone.getButton('Try again').waitFor();

  return phone.page.getByTestId('report-card').evaluate((card) => {
    const cardRect = card.getBoundingClientRect();
    const unit = cardRect.width / 360;
    const texts = [...card.querySelectorAll('[dir=auto]')];
    const [, ...photoFrames] = [...card.querySelectorAll('img')].map(
      (image) => image.parentElement!.parentElement!
    );
    const rects = [...texts, ...photoFrames].map((element) => element.getBoundingClientRect());
    const intersects = (first: DOMRect, second: DOMRect) =>
      Math.min(first.right, second.right) - Math.max(first.left, second.left) > 0.5 &&
      Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) > 0.5;

    return {
      defects: {
        outsideCount: rects.filter(
          (rect) => rect.right > cardRect.right || rect.bottom > cardRect.bottom
        ).length,
        overflowCount: texts.filter((text) => text.scrollWidth > text.clientWidth + 1).length,
        overlapCount: rects.filter((rect, index) =>
          rects.slice(index + 1).some((other) => intersects(rect, other))
        ).length,
      },
      minFontSize:
        Math.min(...texts.map((text) => parseFloat(getComputedStyle(text).fontSize))) / unit,
      photoHeights: photoFrames.map((frame) => frame.getBoundingClientRect().height / unit),
    };
  });
}

const NO_DEFECTS = { outsideCount: 0, overflowCount: 0, overlapCount: 0 };

for (const [noteKind, note] of Object.entries(LONGEST_NOTES)) {
  test(`the card holds every limit at once, with a note of ${noteKind}`, async ({ phone }) => {
    const { defects, minFontSize, photoHeights } = await measureCard(
      phone,
      createDensestClient({ note })
    );

    expect(defects).toEqual(NO_DEFECTS);
    expect(minFontSize).toBeGreaterThanOrEqual(8);
    expect(photoHeights.filter((height) => height >= 70)).toHaveLength(6);
  });
}

test.describe('at a fractional pixel ratio', () => {
  test.use({ deviceScaleFactor: 2.625 });

  test('the card cuts nothing off when every field is made of the widest letter', async ({
    phone,
  }) => {
    expect((await measureCard(phone, createWidestClient())).defects).toEqual(NO_DEFECTS);
  });
});
