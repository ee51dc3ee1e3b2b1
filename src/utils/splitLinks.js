import { tokenize } from 'linkifyjs';

const WEB_SCHEME = /^https?:\/\//i;
// Chinese text and Korean particles follow a URL without a space.
const CJK_BOUNDARY =
  /(?=[\u3000-\u303F\uFF00-\uFF65])|(?<=[A-Za-z\d])(?=[\u4E00-\u9FFF\uAC00-\uD7A3])/;

/** Splits `text` into `{ text, isLink }` segments. Only http(s) URLs are links. */
export function splitLinks(text) {
  if (!text.includes('://')) {
    return [{ text, isLink: false }];
  }
  return text
    .split(CJK_BOUNDARY)
    .flatMap(chunk => tokenize(chunk))
    .map(token => ({
      text: token.toString(),
      isLink: token.isLink && WEB_SCHEME.test(token.toString()),
    }));
}
