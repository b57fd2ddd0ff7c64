/** Template ids by the styling property that warmth and formality levels do not express. */
// prettier-ignore
export const TEMPLATE_IDS_BY_STYLE_TAG = {
  /** Reads as sportswear or beachwear. Every item of the activewear category has this tag too. */
  athletic: ['sweatpants', 'running-shoes', 'windbreaker', 'fleece-jacket', 'slides', 'flip-flops', 'duffel-bag'],
  /** Everyday clothes in which one can also exercise. */
  sporty: ['t-shirt', 'v-neck-t-shirt', 'graphic-t-shirt', 'long-sleeve-t-shirt', 'tank-top', 'sweatshirt', 'hoodie', 'zip-hoodie', 'leggings', 'sweatpants', 'shorts', 'windbreaker', 'fleece-jacket', 'puffer-jacket', 'puffer-vest', 'sneakers', 'running-shoes', 'duffel-bag', 'belt-bag', 'baseball-cap', 'beanie'],
  weatherproof: ['hiking-boots', 'rain-boots', 'snow-boots', 'raincoat', 'windbreaker', 'fleece-jacket', 'ski-jacket', 'hiking-pants'],
  rugged: ['flannel-shirt', 'rugby-shirt', 'cable-knit-sweater', 'cargo-pants', 'cargo-shorts', 'overshirt', 'field-jacket', 'puffer-vest', 'parka', 'backpack'],
  preppy: ['polo-shirt', 'chinos', 'loafers', 'boat-shoes', 'chelsea-boots', 'desert-boots'],
  partywear: ['cocktail-dress', 'slip-dress', 'mini-dress', 'camisole', 'corset-top', 'off-shoulder-top', 'halter-top', 'tube-top', 'leather-pants', 'heeled-sandals', 'faux-fur-coat', 'clutch'],
  blackTie: ['evening-gown', 'tuxedo', 'bow-tie'],
  daytime: ['quarter-zip-sweater', 'sweater-vest', 'shirt-dress', 'pinafore-dress', 'tote-bag', 'straw-bag', 'briefcase', 'messenger-bag', 'watch', 'sunglasses', 'sun-hat', 'beanie'],
  revealing: ['tank-top', 'crop-top', 'mini-skirt', 'sundress', 'romper', 'sports-bra'],
  shorts: ['shorts', 'denim-shorts', 'cargo-shorts', 'running-shorts', 'bike-shorts', 'romper'],
  skirt: ['skirt', 'pleated-skirt', 'maxi-skirt', 'pencil-skirt', 'slip-skirt', 'wrap-skirt', 'mini-skirt', 'denim-skirt'],
  denim: ['jeans', 'skinny-jeans', 'wide-leg-jeans', 'flared-jeans', 'denim-shorts', 'denim-skirt', 'denim-shirt', 'denim-jacket', 'overalls'],
  longSleeves: ['long-sleeve-t-shirt', 'breton-top', 'henley', 'oxford-shirt', 'denim-shirt'],
  collared: ['shirt', 'oxford-shirt', 'dress-shirt', 'linen-shirt', 'blouse'],
  /** Too thick or too long for a fitted jacket. */
  bulky: ['cable-knit-sweater', 'hoodie', 'zip-hoodie', 'sweatshirt', 'cardigan', 'long-cardigan', 'overshirt', 'tunic', 'kurta', 'kaftan', 'kimono', 'abaya', 'sari'],
  tailored: ['blazer', 'suit-jacket', 'suit', 'tuxedo'],
  suit: ['suit', 'tuxedo'],
  longCoat: ['trench-coat', 'wool-coat', 'overcoat'],
  needsCollar: ['vest', 'sweater-vest', 'tie', 'bow-tie', 'suit', 'tuxedo'],
  necktie: ['tie', 'bow-tie'],
  boots: ['ankle-boots', 'heeled-boots', 'chelsea-boots', 'combat-boots', 'desert-boots', 'knee-high-boots', 'cowboy-boots', 'hiking-boots', 'rain-boots', 'snow-boots'],
  tallBoots: ['knee-high-boots', 'rain-boots'],
  looseLegs: ['wide-leg-jeans', 'flared-jeans', 'wide-leg-pants', 'linen-pants', 'cargo-pants', 'trousers', 'dress-pants', 'chinos', 'jumpsuit', 'suit'],
  heeled: ['heels', 'block-heels', 'heeled-sandals', 'heeled-boots', 'wedges'],
  business: ['vest', 'oxford-shoes', 'derby-shoes', 'briefcase'],
  jewelry: ['necklace', 'earrings', 'bracelet', 'watch'],
  /** Part of every outfit of a user who owns one. */
  headCovering: ['hijab'],
} satisfies Record<string, string[]>;

type StyleTag = keyof typeof TEMPLATE_IDS_BY_STYLE_TAG;
export type StyleTags = Partial<Record<StyleTag, boolean>>;

const STYLE_TAGS_BY_TEMPLATE_ID = new Map<string | undefined, StyleTags>();
for (const [tag, templateIds] of Object.entries(TEMPLATE_IDS_BY_STYLE_TAG)) {
  for (const templateId of templateIds) {
    STYLE_TAGS_BY_TEMPLATE_ID.set(templateId, { ...getStyleTags(templateId), [tag]: true });
  }
}

export function getStyleTags(templateId: string | undefined): StyleTags {
  return STYLE_TAGS_BY_TEMPLATE_ID.get(templateId) ?? {};
}
