export interface RouteVisit {
  /** The route file's path in src/app, without groups, `index` and the extension. */
  pattern: string;
  url: string;
  /** A complete text that the screen shows once it has rendered its content. */
  expectedText: string;
}

/** `recordId` replaces the `[id]` segment of `pattern`. */
function createVisit(pattern: string, expectedText: string, recordId = ''): RouteVisit {
  return { pattern, url: pattern.replace('[id]', recordId), expectedText };
}

/** Opens only on a fresh install. */
export const WELCOME_VISIT = createVisit('/welcome', 'Get started');

/** Opens only when the database is unreadable. */
export const LOAD_FAILURE_VISIT = createVisit('/load-failure', "Couldn't open your wardrobe");

/** The ids are those of the sample fixture. The tabs come first; the other routes open over More. */
export const WARDROBE_VISITS = [
  createVisit('/', 'Striped cardigan'),
  createVisit('/outfits', 'Ideas'),
  createVisit('/plan', 'Capsules'),
  createVisit('/insights', 'How your closet is working'),
  createVisit('/more', 'Import and export CSV'),

  createVisit('/items/templates', 'What are you adding?'),
  createVisit('/items/new', 'New item'),
  createVisit('/items/quick-add', 'Quick add'),
  createVisit('/items/photo-batch', 'Add from photos'),
  createVisit('/items/add-photos', 'Skip'),
  createVisit('/items/cutouts', 'All cut-outs reviewed'),
  createVisit('/items/[id]', 'Mark worn today', 'item-trench-coat'),
  createVisit('/items/[id]/edit', 'Edit item', 'item-trench-coat'),
  createVisit('/items/[id]/photo', 'Trench coat', 'item-trench-coat'),
  createVisit('/items/[id]/suggestions', 'Style this', 'item-trench-coat'),

  createVisit('/outfits/new', 'New outfit'),
  createVisit('/outfits/mixer', 'Mixer'),
  createVisit('/outfits/[id]', 'Wore this today', 'outfit-client-day'),
  createVisit('/outfits/[id]/edit', 'Edit outfit', 'outfit-client-day'),
  createVisit('/wear/log', 'What you wore'),
  createVisit('/wear/[id]/edit', 'Edit entry', 'wear-entry-1'),

  createVisit('/capsules/new', 'New capsule'),
  createVisit('/capsules/[id]', 'Spring edit', 'capsule-spring'),
  createVisit('/capsules/[id]/edit', 'Edit capsule', 'capsule-spring'),
  createVisit('/capsules/[id]/fill', 'Fill from my closet', 'capsule-spring'),
  createVisit('/capsules/[id]/outfits', 'Spring edit', 'capsule-spring'),

  createVisit('/packing/new', 'New trip'),
  createVisit('/packing/defaults', 'Always pack'),
  createVisit('/packing/defaults/row', 'New row'),
  createVisit('/packing/[id]', 'Lisbon', 'packing-list-lisbon'),
  createVisit('/packing/[id]/edit', 'Edit trip', 'packing-list-lisbon'),
  createVisit('/packing/[id]/duplicate', 'Duplicate trip', 'packing-list-lisbon'),
  createVisit('/packing/[id]/row', 'New row', 'packing-list-lisbon'),
  createVisit('/packing/[id]/proposal', 'Pack from my closet', 'packing-list-lisbon'),
  createVisit('/packing/[id]/outfits', 'Lisbon', 'packing-list-lisbon'),

  createVisit('/insights/underused', 'Waiting to be worn'),
  createVisit('/insights/worn', 'The last 30 days'),
  createVisit('/guides', 'Guides'),
  createVisit('/guides/[id]', 'Laundry', 'stains'),
  createVisit('/achievements', 'First item'),

  createVisit('/backup', 'Backup'),
  createVisit('/restore', 'Bring your wardrobe back'),
  createVisit('/spreadsheets', 'Spreadsheets'),
  createVisit('/spreadsheets/import', 'Turn a list into a closet'),
  createVisit('/settings', 'Look and feel'),
  createVisit('/settings/currency', 'Euro'),
  createVisit('/settings/erase', 'Erase all data?'),
  createVisit('/tutorial', 'Next'),
  createVisit('/about', 'Only on this phone'),
  createVisit('/about/licenses', 'Fraunces typeface'),
  { pattern: '/+not-found', url: '/no-such-screen', expectedText: 'Page not found' },
];
