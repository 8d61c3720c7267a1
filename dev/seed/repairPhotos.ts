import sharp from 'sharp';

const TILED_WALL = `
  <pattern id="tiles" width="30" height="30" patternUnits="userSpaceOnUse">
    <rect width="30" height="30" fill="#C9D8DE"/><rect x="1" y="1" width="28" height="28" rx="2" fill="#E4EEF1"/>
  </pattern>
  <rect width="160" height="120" fill="url(#tiles)"/>`;

const DRAWINGS = {
  tap: `${TILED_WALL}
    <rect y="96" width="160" height="24" fill="#5B6470"/><rect x="62" y="96" width="70" height="7" fill="#AEB8C2"/>
    <path d="M56 96V44a19 19 0 0 1 38 0v6" fill="none" stroke="#8794A1" stroke-width="10"/>
    <path d="M54 90V44a21 21 0 0 1 24-21" fill="none" stroke="#DDE4EA" stroke-width="2"/>
    <rect x="46" y="82" width="20" height="14" rx="3" fill="#6F7C89"/><rect x="32" y="85" width="16" height="5" rx="2" fill="#6F7C89"/>
    <path d="M94 54q7 11 0 12t0-12m0 20q9 14 0 15t0-15" fill="#3D9BE9"/>`,
  cabinet: `<rect width="160" height="120" fill="#6B4F37"/><rect y="88" width="160" height="32" fill="#C8A273"/>
    <ellipse cx="76" cy="104" rx="42" ry="9" fill="#8F7351"/><ellipse cx="76" cy="103" rx="22" ry="4" fill="#9CC7DE"/>
    <path d="M62 0v48a14 14 0 0 0 28 0V36h70" fill="none" stroke="#EDEFF2" stroke-width="12" stroke-linejoin="round"/>
    <rect x="53" y="30" width="18" height="8" rx="2" fill="#BFC5CC"/><path d="M76 72q7 11 0 12t0-12" fill="#7CC0F2"/>`,
  lock: `<rect width="160" height="120" fill="#7A5236"/><rect x="116" width="44" height="120" fill="#E9E2D6"/>
    <rect x="110" width="8" height="120" fill="#2C1E14"/><path d="M18 0v120M36 0v120" stroke="#6C472E" stroke-width="2"/>
    <rect x="68" y="12" width="30" height="96" rx="7" fill="#20242C"/><circle cx="83" cy="21" r="2" fill="#F05252"/>
    <path d="M75 32h17M75 41h17M75 50h17" stroke="#8CC4FF" stroke-width="3" stroke-linecap="round" stroke-dasharray="0 8"/>
    <rect x="42" y="72" width="48" height="10" rx="5" fill="#B4BCC6" transform="rotate(-18 84 77)"/>`,
};

export type DrawingName = keyof typeof DRAWINGS;

export function drawRepairPhoto(name: DrawingName): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 160 120">${DRAWINGS[name]}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
