import sharp from 'sharp';

const BLUE = '#0067d8';

/** A meter's dial over its counter, inside the part of an icon that every mask keeps. */
const MARK = `
  <g fill="none" stroke="#fff" stroke-linecap="round">
    <path d="M322 530a190 190 0 0 1 380 0" stroke-width="48"/>
    <path d="M512 522l74-92" stroke-width="36"/>
  </g>
  <circle cx="512" cy="522" r="38" fill="#fff"/>
  ${[0, 1, 2, 3].map((digit) => `<rect x="${334 + digit * 94}" y="606" width="74" height="98" rx="18" fill="#fff" opacity="${digit === 3 ? 0.55 : 1}"/>`).join('')}`;

const draw = (name: string, size: number, margin: number, ground = '') =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${margin} ${margin} ${1024 - 2 * margin} ${1024 - 2 * margin}">${ground}${MARK}</svg>`,
    ),
  )
    .png({ palette: true })
    .toFile(`app/${name}.png`);

const SQUARE = `<rect width="1024" height="1024" fill="${BLUE}"/>`;
const ROUNDED = `<rect x="212" y="212" width="600" height="600" rx="130" fill="${BLUE}"/>`;

await draw('assets/icon', 1024, 172, SQUARE);
await draw('assets/favicon', 96, 212, ROUNDED);
await draw('assets/mark', 1024, 0);
await draw('assets/notification', 96, 272);
await draw('public/icons/180', 180, 172, SQUARE);
await draw('public/icons/192', 192, 212, ROUNDED);
await draw('public/icons/512', 512, 212, ROUNDED);
await draw('public/icons/maskable', 512, 120, SQUARE);
