import { t } from 'i18next';

const ROOMS = {
  kitchen: ['worktops', 'sink', 'hob', 'oven', 'fridge', 'dishes', 'bin', 'floor'],
  bathroom: ['toilet', 'shower', 'basin', 'towels', 'supplies', 'floor'],
  bedroom: ['bed', 'underBed', 'wardrobe', 'dust', 'floor'],
  livingRoom: ['sofa', 'tables', 'remotes', 'glass', 'floor'],
  leaving: ['entrance', 'smokeAlarm', 'heating', 'windows', 'rubbish', 'keys'],
};

// A photo would prove little of these.
const TICKED_ONLY = ['remotes', 'smokeAlarm', 'heating', 'windows', 'rubbish', 'keys'];

/** A checklist for an ordinary flat, in the app's language. */
export const starterRooms = () =>
  Object.entries(ROOMS).map(([room, items]) => ({
    name: t(`checklist.starterRooms.${room}`),
    items: items.map((item) => ({
      title: t(`checklist.starterItems.${item}`),
      photoRequired: !TICKED_ONLY.includes(item),
    })),
  }));
