import sharp from 'sharp';
import { sceneOf, STAINS } from './roomScenes.js';

/**
 * A 4:3 picture of a room, as a sharp pipeline. `focus` is [x, y, zoom] on the scene's canvas.
 * Each `take` frames it a little differently, as a second photo of the same spot would.
 */
export const drawRoom = ({ room, focus = [200, 150, 1.12], take = 0, stained, width = 1600 }) => {
  const [x, y, zoom] = focus;
  const wobble = (pace) => Math.sin(take * pace);
  const framing = `translate(200 150) rotate(${wobble(1.7) * 1.5}) scale(${zoom})
    translate(${wobble(2.3) * 7 - x} ${wobble(3.1) * 4 - y})`;
  return sharp(
    Buffer.from(`
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 300" width="${width}" height="${width * 0.75}">
        <radialGradient id="light" cx="${0.45 + wobble(0.9) * 0.15}" cy=".35" r=".85">
          <stop offset=".4" stop-color="#fff4dd" stop-opacity=".05"/>
          <stop offset="1" stop-color="#2b1d0e" stop-opacity=".3"/>
        </radialGradient>
        <g transform="${framing}">${sceneOf(room)}${stained ? STAINS[room] : ''}</g>
        <rect width="400" height="300" fill="url(#light)"/>
      </svg>`),
  ).removeAlpha();
};
