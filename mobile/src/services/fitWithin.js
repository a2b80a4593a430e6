/** The size at which a picture's long edge is at most `longEdge`. It is never enlarged. */
export const fitWithin = ({ width, height }, longEdge) => {
  const scale = Math.min(1, longEdge / Math.max(width, height));
  const scaled = (edge) => Math.max(1, Math.round(edge * scale));
  return { width: scaled(width), height: scaled(height) };
};
