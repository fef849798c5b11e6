import { PawPrint } from '@/components/artwork/objects';
import { Group, Stroke, type Placement } from '@/components/artwork/shapes';

/** Backgrounds have no outline, which keeps the pet in front. They cover 500 by 500 units. */
const SIDE = 500;

export function Room({ wallColor, floorY }: { wallColor: string; floorY: number }) {
  return (
    <>
      <rect width={SIDE} height={SIDE} fill={wallColor} />
      <path
        d="M0 250H500"
        stroke="#FFFFFF"
        strokeWidth={SIDE}
        strokeDasharray="22 22"
        opacity={0.2}
      />
      <Group y={floorY}>
        <rect width={SIDE} height={SIDE} fill="#EFCFA8" />
        <rect y={-14} width={SIDE} height={14} fill="#FFFAF2" />
        <Stroke
          d="M0 30H500M0 66H500M0 108H500M90 1L80 30M330 1L338 30M200 30L196 66M440 30L456 66M50 66L34 108M350 66L362 108"
          color="#E0B98C"
          width={2}
        />
      </Group>
    </>
  );
}

function Cloud(placement: Placement) {
  return (
    <Group {...placement}>
      <path
        d="M-34 12A13 13 0 0 1 -30 -13A22 22 0 0 1 10 -19A16 16 0 0 1 32 -8A10 10 0 0 1 34 12Z"
        fill="#FFFFFF"
      />
    </Group>
  );
}

export function RoomWindow({ curtainColor, ...placement }: Placement & { curtainColor: string }) {
  return (
    <Group {...placement}>
      <rect x={-70} y={-80} width={140} height={160} fill="#B5E0FA" />
      <circle cx={28} cy={-42} r={18} fill="#FFE493" />
      <Cloud x={-24} y={-22} scale={0.6} />
      <path d="M-70 80V48Q-36 22 0 50Q36 18 70 42V80Z" fill="#9DD6A4" />
      <Stroke d="M-70 -80H70V80H-70ZM0 -80V80M-70 0H70M-82 83H82" color="#FFFFFF" width={8} />
      <path
        d="M-92 -92H-42Q-44 -20 -76 16Q-66 56 -68 98H-92ZM92 -92H42Q44 -20 76 16Q66 56 68 98H92Z"
        fill={curtainColor}
      />
      <Stroke d="M-100 -92H100" color="#C79A6E" width={6} />
    </Group>
  );
}

export function WallPicture({ color, ...placement }: Placement & { color: string }) {
  return (
    <Group {...placement}>
      <rect
        x={-28}
        y={-34}
        width={56}
        height={68}
        rx={4}
        fill="#FFFAF2"
        stroke="#D9AF82"
        strokeWidth={6}
      />
      <PawPrint scale={1.3} color={color} />
    </Group>
  );
}

export function Rug({ color, ...placement }: Placement & { color: string }) {
  return (
    <Group {...placement}>
      <ellipse rx={190} ry={38} fill={color} />
      <ellipse
        rx={172}
        ry={29}
        fill="none"
        stroke="#FFFFFF"
        strokeWidth={3}
        strokeDasharray="8 9"
        strokeLinecap="round"
        opacity={0.7}
      />
    </Group>
  );
}

export function Sofa(placement: Placement) {
  return (
    <Group {...placement}>
      <Stroke d="M-170 50L-176 78M170 50L176 78" color="#B98759" width={12} />
      <rect x={-190} y={-150} width={380} height={190} rx={48} fill="#7FC4BC" />
      <Stroke d="M-64 -140V-20M64 -140V-20" color="#6DB3AB" width={3} />
      <Stroke d="M-196 -50V30H196V-50" color="#6DB3AB" width={54} />
      <rect x={-172} y={-26} width={344} height={54} rx={22} fill="#9BD6CF" />
    </Group>
  );
}

export function Meadow({ skyColor, horizonY }: { skyColor: string; horizonY: number }) {
  return (
    <>
      <rect width={SIDE} height={SIDE} fill={skyColor} />
      <circle cx={362} cy={50} r={46} fill="#FFF6D2" opacity={0.6} />
      <circle cx={362} cy={50} r={30} fill="#FFE08A" />
      <Cloud x={84} y={58} />
      <Cloud x={446} y={92} scale={0.8} />
      <Group y={horizonY}>
        <path d="M0 -20Q110 -70 250 -14Q390 -74 500 -30V300H0Z" fill="#C2E6B4" />
        <path d="M0 20Q130 -14 270 12T500 4V300H0Z" fill="#A2D896" />
        <Stroke
          d="M30 70l-4 -10M37 70l3 -12M356 58l-4 -10M363 58l3 -12M96 128l-4 -10M103 128l3 -12M452 96l-4 -10M459 96l3 -12M310 136l-4 -10M317 136l3 -12"
          color="#7FC07A"
          width={3}
        />
      </Group>
    </>
  );
}

export function Tree({ color, ...placement }: Placement & { color: string }) {
  return (
    <Group {...placement}>
      <path
        d="M-30 -48A30 30 0 0 1 -40 -102A40 40 0 0 1 40 -102A30 30 0 0 1 30 -48Z"
        fill={color}
      />
      <Stroke d="M0 0V-84M0 -54L16 -72" color="#B58863" width={8} />
    </Group>
  );
}

export function Flower({ color, ...placement }: Placement & { color: string }) {
  return (
    <Group {...placement}>
      <Stroke d="M0 0V30M0 26Q8 24 11 17" color="#64AC68" width={3} />
      {[0, 72, 144, 216, 288].map((angle) => (
        <circle key={angle} cy={-8} r={6} fill={color} transform={`rotate(${angle})`} />
      ))}
      <circle r={4.5} fill="#FFCF5C" />
    </Group>
  );
}

export function Fence({ y }: { y: number }) {
  return (
    <Group y={y}>
      <Stroke d="M0 -60H500M0 -22H500" color="#F3E9DA" width={9} />
      {Array.from({ length: 13 }, (_, index) => (
        <path key={index} d={`M${index * 40 + 6} 0v-78l13 -14l13 14v78Z`} fill="#FFFAF2" />
      ))}
    </Group>
  );
}

export function Beach() {
  return (
    <>
      <rect width={SIDE} height={SIDE} fill="#FFE2D1" />
      <circle cx={96} cy={168} r={72} fill="#FFEFD6" />
      <circle cx={96} cy={168} r={46} fill="#FFCB7D" />
      <Cloud x={420} y={62} />
      <Cloud x={70} y={50} scale={0.7} />
      <rect y={180} width={SIDE} height={120} fill="#94D3E6" />
      <Stroke d="M62 194H130M80 208H114M400 204H440M432 222H474" color="#E4F6FA" width={4} />
      <path
        d="M-10 262Q60 240 130 258T280 256T510 250V400H-10Z"
        fill="#FAE3B8"
        stroke="#FFFFFF"
        strokeWidth={9}
      />
      <PawPrint x={408} y={340} rotation={-60} scale={0.8} color="#E9C992" />
      <PawPrint x={446} y={318} rotation={-70} scale={0.8} color="#E9C992" />
    </>
  );
}
