// Keyboard and autofill settings for each type of text. Autocorrect is on only for prose.
const VERBATIM_PROPS = {
  keyboardType: 'default',
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  textContentType: 'none',
};

export const INPUT_PROPS_BY_TYPE = {
  code: VERBATIM_PROPS,
  name: { ...VERBATIM_PROPS, autoCapitalize: 'words' },
  email: { ...VERBATIM_PROPS, keyboardType: 'email-address' },
  phone: { ...VERBATIM_PROPS, keyboardType: 'phone-pad' },
  integer: { ...VERBATIM_PROPS, keyboardType: 'number-pad' },
  money: { ...VERBATIM_PROPS, keyboardType: 'decimal-pad' },
  address: { ...VERBATIM_PROPS, autoCapitalize: 'words', multiline: true },
  prose: {
    ...VERBATIM_PROPS,
    autoCapitalize: 'sentences',
    autoCorrect: true,
    spellCheck: true,
    multiline: true,
  },
  username: {
    ...VERBATIM_PROPS,
    keyboardType: 'email-address',
    autoComplete: 'username',
    textContentType: 'username',
  },
  currentPassword: {
    ...VERBATIM_PROPS,
    autoComplete: 'current-password',
    textContentType: 'password',
  },
  newPassword: { ...VERBATIM_PROPS, autoComplete: 'new-password', textContentType: 'newPassword' },
};
