import sharp from 'sharp';

const ring = (count: number, shape: string): string =>
  Array.from(
    { length: count },
    (_, step) => `<g transform="rotate(${(360 * step) / count})">${shape}</g>`,
  ).join('');

const DRAWINGS = {
  disc: `<circle r="300" fill="url(#steel)"/><circle r="255" fill="none" stroke="#7d8789" stroke-width="3"/>
    <circle r="205" fill="none" stroke="#7d8789" stroke-width="3"/><circle r="150" fill="#4a4541"/><circle r="55" fill="#1d2223"/>
    ${ring(5, '<circle cy="-102" r="17" fill="#c5cdce"/>')}
    <path d="M175-250a305 305 0 0 1 130 290l-115-18a190 190 0 0 0-80-178z" fill="#8d3a2c" stroke="#8d3a2c" stroke-width="44" stroke-linejoin="round"/>`,
  wheel: `<circle r="345" fill="#14191a"/><circle r="250" fill="#23292a" stroke="url(#steel)" stroke-width="22"/>
    <circle r="165" fill="#667072"/>${ring(5, '<path d="M-26 0-46-245h92L26 0z" fill="url(#steel)"/>')}
    <circle r="62" fill="#c5cdce"/>${ring(5, '<circle cy="-40" r="8" fill="#23292a"/>')}`,
};

/** A drawing that stands where an owner's photo would. */
export function symptomPhoto(subject: keyof typeof DRAWINGS): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="-600 -450 1200 900">
    <linearGradient id="steel" x2="1" y2="1"><stop stop-color="#e3e9ea"/><stop offset="1" stop-color="#889294"/></linearGradient>
    <radialGradient id="ground"><stop stop-color="#566366"/><stop offset="1" stop-color="#2c3435"/></radialGradient>
    <rect x="-600" y="-450" width="1200" height="900" fill="url(#ground)"/>${DRAWINGS[subject]}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
