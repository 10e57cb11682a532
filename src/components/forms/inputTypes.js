// Keyboard and autofill settings for each type of text. Autocorrect is on only for prose.
const verbatim = {
  keyboardType: 'default',
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  textContentType: 'none',
};

export const INPUT_PROPS_BY_TYPE = {
  code: verbatim,
  name: { ...verbatim, autoCapitalize: 'words' },
  email: { ...verbatim, keyboardType: 'email-address' },
  phone: { ...verbatim, keyboardType: 'phone-pad' },
  integer: { ...verbatim, keyboardType: 'number-pad' },
  money: { ...verbatim, keyboardType: 'decimal-pad' },
  address: { ...verbatim, autoCapitalize: 'words', multiline: true },
  prose: {
    ...verbatim,
    autoCapitalize: 'sentences',
    autoCorrect: true,
    spellCheck: true,
    multiline: true,
  },
  username: {
    ...verbatim,
    keyboardType: 'email-address',
    autoComplete: 'username',
    textContentType: 'username',
  },
  currentPassword: { ...verbatim, autoComplete: 'current-password', textContentType: 'password' },
  newPassword: { ...verbatim, autoComplete: 'new-password', textContentType: 'newPassword' },
};
