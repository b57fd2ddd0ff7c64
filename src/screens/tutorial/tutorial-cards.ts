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
    text: 'Tap what you own, add photos or import a spreadsheet. Most phones cut out photo backgrounds for you.',
    Picture: ClosetPicture,
  },
  {
    tabLabel: 'Outfits',
    title: 'Know what to wear',
    text: 'Build outfits, or shuffle through ideas made from your clothes. Log what you wore, and plan ahead.',
    Picture: OutfitsPicture,
  },
  {
    tabLabel: 'Plan',
    title: 'Do more with less',
    text: 'Build a capsule where everything goes together. Traveling? Pack from your own closet with a checklist.',
    Picture: PlanPicture,
  },
  {
    tabLabel: 'Insights',
    title: 'See what works',
    text: 'Learn your colors, what you wear most and what each wear costs. Then rediscover what you forgot.',
    Picture: InsightsPicture,
  },
  {
    tabLabel: 'More',
    title: 'Yours to keep',
    text: 'Guides, achievements and backups. With no cloud, a backup file is how your wardrobe reaches a new phone.',
    Picture: MorePicture,
  },
];
