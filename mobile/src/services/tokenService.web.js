const KEY = 'rental-checklist-session';

const tokenService = {
  read: async () => JSON.parse(localStorage.getItem(KEY)),
  save: async (session) => localStorage.setItem(KEY, JSON.stringify(session)),
  clear: async () => localStorage.removeItem(KEY),
};

export default tokenService;
