// The signature fields of a draft's payload. `signedContent` is the JSON of the values that were
// signed; it outlives a cleared signature so that the form can say why it was cleared.
import * as v from 'valibot';

export const UNSIGNED_VALUES = { signatureSvg: null, signedAt: null, signedContent: null };

export const signaturePayloadEntries = {
  signatureSvg: v.nullable(v.string()),
  signedAt: v.nullable(v.string()),
  signedContent: v.nullable(v.string()),
};

export function signContent(content, signatureSvg) {
  return {
    signatureSvg,
    signedAt: new Date().toISOString(),
    signedContent: JSON.stringify(content),
  };
}

export function isSignatureCurrent(values, content) {
  return values.signatureSvg !== null && values.signedContent === JSON.stringify(content);
}

/** Returns the signature fields of a request body: none unless the signature covers `content`. */
export function getSignatureFields(values, content) {
  const { signatureSvg, signedAt } = values;
  return isSignatureCurrent(values, content) ? { signatureSvg, signedAt } : {};
}
