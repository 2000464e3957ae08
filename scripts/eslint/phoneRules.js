const UNAVAILABLE_MESSAGE = 'This works in the browser preview but not on a phone.';

const UNAVAILABLE_GLOBALS = [
  'crypto',
  'document',
  'Iterator',
  'localStorage',
  'location',
  'navigator',
  'ReadableStream',
  'structuredClone',
  'TextDecoder',
  'window',
];

const UNAVAILABLE_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Promise', property: 'withResolvers' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
];

const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/][property.name!="next"]';

/** Rejects what `tsc` and the preview accept but Hermes or React Native lacks. */
export const PHONE_RULES = {
  'no-restricted-globals': [
    'error',
    ...UNAVAILABLE_GLOBALS.map((name) => ({ name, message: UNAVAILABLE_MESSAGE })),
    { name: '__DEV__', message: 'Development behaviour belongs in a dev entry point.' },
  ],
  'no-restricted-properties': [
    'error',
    ...UNAVAILABLE_PROPERTIES.map((entry) => ({ ...entry, message: UNAVAILABLE_MESSAGE })),
  ],
  'no-restricted-syntax': [
    'error',
    { selector: 'Literal[regex.flags=/v/]', message: UNAVAILABLE_MESSAGE },
    { selector: ITERATOR_HELPER_SELECTOR, message: UNAVAILABLE_MESSAGE },
    { selector: 'Literal[value="web"]', message: 'Production source has no browser branch.' },
  ],
};
