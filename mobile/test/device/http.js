import http from 'node:http';

/** The phone's radio. `requests` records what the app handed to the native networking module. */
export const radio = { online: true, requests: [], listeners: new Set() };

export const setOnline = (online) => {
  radio.online = online;
  radio.listeners.forEach((listener) => listener());
};

/** Resolves when the reply's headers have come. */
export const connect = ({ url, body, ...options }) =>
  new Promise((resolve, reject) => {
    if (!radio.online) throw new Error('The Internet connection appears to be offline.');
    const outgoing = http.request(url, { ...options, agent: false }, resolve);
    const cut = () => radio.online || outgoing.destroy(new Error('The connection was lost.'));
    radio.listeners.add(cut);
    outgoing.on('close', () => radio.listeners.delete(cut)).on('error', reject);
    outgoing.end(body);
  });

export const request = async (options) => {
  const reply = await connect(options);
  const body = Buffer.concat(await reply.toArray());
  return { status: reply.statusCode, headers: reply.headers, body };
};
