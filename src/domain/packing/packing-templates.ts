import type { Climate, PackingSection, TripType } from './packing-list';

/** A label alone has a quantity of 1, unless it is one of `DAILY_ROW_LABELS`. */
type TemplateRow = string | readonly [label: string, qty: number];

export type PackingTemplate = Partial<Record<PackingSection, readonly TemplateRow[]>>;

/** The rows whose quantity follows the number of nights. */
export const DAILY_ROW_LABELS: readonly string[] = ['Tops', 'Underwear', 'Socks'];

const TOILETRIES = ['Toothbrush and toothpaste', 'Deodorant', 'Hairbrush or comb', 'Medication'];
const GROOMING = ['Shampoo and conditioner', 'Skin care', 'Razor'];
const DOCUMENTS = ['Passport or ID', 'Cards and cash'];
const BOOKINGS = ['Tickets and bookings', 'Insurance details'];
const ELECTRONICS = ['Phone and charger', 'Power bank'];

// prettier-ignore
export const TRIP_TYPE_TEMPLATES: Record<TripType, Required<PackingTemplate>> = {
  business: {
    clothes: [...DAILY_ROW_LABELS, ['Bottoms', 2], 'Blazer or suit', 'Dinner outfit', 'Belt', 'Workout clothes', 'Pajamas'],
    shoes: ['Dress shoes', 'Walking shoes'],
    toiletries: [...TOILETRIES, ...GROOMING, 'Stain remover pen', 'Lint roller'],
    documents: [...DOCUMENTS, ...BOOKINGS, 'Work badge', 'Business cards', 'Agenda and notes'],
    electronics: [...ELECTRONICS, 'Laptop and charger', 'Display adapter', 'Plug adapter', 'Headphones'],
    gear: ['Work bag', 'Notebook and pen', 'Envelope for receipts', 'Umbrella', 'House keys'],
  },
  weekend: {
    clothes: [...DAILY_ROW_LABELS, 'Bottoms', 'Light jacket', 'Dinner outfit', 'Pajamas'],
    shoes: ['Walking shoes'],
    toiletries: [...TOILETRIES, ...GROOMING],
    documents: [...DOCUMENTS, 'Tickets and bookings'],
    electronics: ['Phone and charger', 'Headphones'],
    gear: ['Overnight bag', 'Something to read', 'Snacks for the road', 'Water bottle', 'House keys'],
  },
  beach: {
    clothes: [...DAILY_ROW_LABELS, 'Bottoms', ['Shorts', 2], ['Swimwear', 2], 'Cover-up', 'Dinner outfit', 'Warm layer', 'Pajamas', 'Sun hat', 'Sunglasses'],
    shoes: ['Sandals', 'Flip-flops', 'Walking shoes'],
    toiletries: [...TOILETRIES, ...GROOMING, 'Sunscreen', 'After-sun lotion', 'Lip balm with SPF', 'Insect repellent'],
    documents: [...DOCUMENTS, ...BOOKINGS],
    electronics: [...ELECTRONICS, 'Waterproof phone pouch', 'Plug adapter', 'Headphones'],
    gear: ['Beach bag', 'Beach towel', 'Goggles or snorkel', 'Bag for wet things', 'Something to read', 'Water bottle', 'House keys'],
  },
  mountains: {
    clothes: [...DAILY_ROW_LABELS, 'Bottoms', ['Hiking pants', 2], 'Fleece', 'Rain jacket', 'Thermal layer', 'Pajamas', 'Warm hat', 'Gloves', 'Sunglasses'],
    shoes: ['Hiking boots', 'Slip-on shoes'],
    toiletries: [...TOILETRIES, ...GROOMING, 'Sunscreen', 'Lip balm with SPF', 'Blister pads'],
    documents: [...DOCUMENTS, ...BOOKINGS, 'Park or lift passes', 'Trail map'],
    electronics: [...ELECTRONICS, 'Headlamp', 'Offline maps'],
    gear: ['Backpack', 'Trekking poles', 'First aid kit', 'Whistle and emergency blanket', 'Trail snacks', 'Water bottle', 'House keys'],
  },
  camping: {
    clothes: [...DAILY_ROW_LABELS, ['Bottoms', 2], 'Fleece', 'Rain jacket', 'Pajamas', 'Warm hat'],
    shoes: ['Hiking boots', 'Flip-flops'],
    toiletries: [...TOILETRIES, 'Biodegradable soap', 'Quick-dry towel', 'Toilet paper', 'Hand sanitizer', 'Sunscreen', 'Insect repellent'],
    documents: [...DOCUMENTS, 'Campsite booking and permits', 'Trail map'],
    electronics: [...ELECTRONICS, 'Headlamp', 'Lantern', 'Spare batteries'],
    gear: ['Tent, poles and stakes', 'Sleeping bag', 'Sleeping pad and pillow', 'Camp chair', 'Stove and fuel', 'Lighter or matches', 'Pot, dishes and cutlery', 'Food and cooler', 'Water and filter', 'Pocketknife', 'First aid kit', 'Trash bags', 'Backpack', 'House keys'],
  },
  cruise: {
    clothes: [...DAILY_ROW_LABELS, ['Bottoms', 3], 'Formal night outfit', ['Dinner outfit', 2], ['Swimwear', 2], 'Cover-up', 'Light jacket', 'Workout clothes', 'Pajamas', 'Sunglasses'],
    shoes: ['Walking shoes', 'Dress shoes', 'Flip-flops'],
    toiletries: [...TOILETRIES, ...GROOMING, 'Sunscreen', 'Seasickness remedy', 'Hand sanitizer'],
    documents: [...DOCUMENTS, ...BOOKINGS, 'Cruise luggage tags', 'Visas for ports', 'Excursion tickets'],
    electronics: [...ELECTRONICS, 'Multi-port USB charger', 'Camera', 'Headphones'],
    gear: ['Day bag', 'Lanyard for cabin card', 'Binoculars', 'Laundry bag', 'Water bottle', 'House keys'],
  },
  city: {
    clothes: [...DAILY_ROW_LABELS, ['Bottoms', 2], 'Light jacket', 'Dinner outfit', 'Pajamas', 'Scarf', 'Sunglasses'],
    shoes: ['Walking shoes', 'Dress shoes'],
    toiletries: [...TOILETRIES, ...GROOMING, 'Blister pads', 'Hand sanitizer'],
    documents: [...DOCUMENTS, ...BOOKINGS, 'Transit pass', 'Museum and show tickets'],
    electronics: [...ELECTRONICS, 'Plug adapter', 'Offline maps', 'Camera', 'Headphones'],
    gear: ['Day bag', 'Umbrella', 'Guidebook', 'Water bottle', 'House keys'],
  },
  other: {
    clothes: [...DAILY_ROW_LABELS, ['Bottoms', 2], 'Warm layer', 'Light jacket', 'Pajamas'],
    shoes: ['Walking shoes', 'Slip-on shoes'],
    toiletries: [...TOILETRIES, ...GROOMING, 'Pain reliever', 'Tissues'],
    documents: [...DOCUMENTS, ...BOOKINGS, 'Emergency contacts'],
    electronics: [...ELECTRONICS, 'Plug adapter', 'Headphones'],
    gear: ['Day bag', 'Travel pillow', 'Eye mask and earplugs', 'Laundry bag', 'Water bottle', 'House keys'],
  },
};

export const CLIMATE_TEMPLATES: Record<Climate, PackingTemplate> = {
  hot: { clothes: ['Sun hat'], toiletries: ['Sunscreen'] },
  mild: {},
  cold: { clothes: ['Coat', 'Thermal layer'] },
};
