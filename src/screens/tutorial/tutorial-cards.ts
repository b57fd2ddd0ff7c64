import type { ComponentType } from 'react';

import { ClosetPicture } from './pictures/closet-picture';
import { InsightsPicture } from './pictures/insights-picture';
import { MorePicture } from './pictures/more-picture';
import { OutfitsPicture } from './pictures/outfits-picture';
import { PlanPicture } from './pictures/plan-picture';

export interface TutorialCard {
  tabLabel: string;
  title: string;
  text: string;
  Picture: ComponentType;
}

export const TUTORIAL_CARDS: readonly TutorialCard[] = [
  {
    tabLabel: 'Closet',
    title: 'Fill it in minutes',
    text: 'Tap what you own, add photos or import a spreadsheet. Photos become cut-outs, and the rest is drawn in its own colors.',
    Picture: ClosetPicture,
  },
  {
    tabLabel: 'Outfits',
    title: 'Know what to wear',
    text: 'Build outfits, or shuffle through ideas made from your clothes. Log what you wore in seconds, and plan the days ahead.',
    Picture: OutfitsPicture,
  },
  {
    tabLabel: 'Plan',
    title: 'Do more with less',
    text: 'Build a capsule where everything goes together. Traveling? Get a checklist that packs from your own closet.',
    Picture: PlanPicture,
  },
  {
    tabLabel: 'Insights',
    title: 'See what works',
    text: 'Learn your colors, what you wear most and what each wear costs. Then rediscover the items at the back of the closet.',
    Picture: InsightsPicture,
  },
  {
    tabLabel: 'More',
    title: 'Yours to keep',
    text: "Find guides, achievements and backups here. There's no cloud, so the backup file is how your wardrobe reaches a new phone.",
    Picture: MorePicture,
  },
];
