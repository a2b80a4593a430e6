import http from 'node:http';

/** The phone's radio. `requests` records what the app handed to the native networking module. */
export const radio = { online: true, requests: [], listeners: new Set() };

export const setOnline = (online) => {
  radio.online = online;
  radio.listeners.forEach((listener) => listener());
};

export const request = ({ url, body, ...options }) =>
  new Promise((resolve, reject) => {
    if (!radio.online) throw new Error('The Internet connection appears to be offline.');
    const outgoing = http.request(url, { ...options, agent: false }, (reply) => {
      const chunks = [];
      reply.on('data', (chunk) => chunks.push(chunk)).on('error', reject);
      reply.on('end', () =>
        resolve({ status: reply.statusCode, headers: reply.headers, body: Buffer.concat(chunks) }),
      );
    });
    const cut = () => radio.online || outgoing.destroy(new Error('The connection was lost.'));
    radio.listeners.add(cut);
    outgoing.on('close', () => radio.listeners.delete(cut)).on('error', reject);
    outgoing.end(body);
  });
