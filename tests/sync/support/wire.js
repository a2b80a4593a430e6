/**
 * One direction of a link, whose speed its busy flows share evenly. `kbpsNow()` gives that speed.
 * A flow takes byte counts with `add`, and is told by `onCarried(bytes)` as they get through.
 */
export const createWire = (clock, kbpsNow, tickMs) => {
  const busy = new Set();
  let tickedAt = null;

  const tick = () => {
    let budget = ((clock.now() - tickedAt || 1) * kbpsNow()) / 8;
    tickedAt = clock.now();
    const flows = [...busy].sort((a, b) => a.left - b.left);
    for (const [index, flow] of flows.entries()) {
      const bytes = Math.min(flow.left, Math.round(budget / (flows.length - index)));
      budget -= bytes;
      flow.left -= bytes;
      if (flow.left === 0) busy.delete(flow);
      if (bytes > 0) flow.onCarried(bytes);
    }
    if (busy.size > 0) clock.setTimeout(tick, tickMs);
    else tickedAt = null;
  };

  return (onCarried) => {
    const flow = {
      left: 0,
      onCarried,
      add(bytes) {
        flow.left += bytes;
        busy.add(flow);
        if (tickedAt !== null) return;
        tickedAt = clock.now();
        clock.setTimeout(tick, tickMs);
      },
      close: () => void busy.delete(flow),
    };
    return flow;
  };
};

export const wireMs = (bytes, kbps) => (bytes * 8) / kbps;
