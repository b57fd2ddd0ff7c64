import { atom } from 'jotai';

import { EMPTY_ITEM_FILTER } from '../domain/items/item-filter';

/** The search and filters of the Closet tab. Other screens set it before opening the tab. */
export const closetFilterAtom = atom(EMPTY_ITEM_FILTER);
