/** HTML that is safe to put in a page as it is. */
export interface Markup {
  readonly html: string;
}

/** What is absent, false or empty leaves nothing. */
export type Content = Markup | string | number | false | null | undefined | readonly Content[];

function htmlOf(content: Content): string {
  if (content === null || content === undefined || content === false) return '';
  if (typeof content !== 'object') {
    return String(content).replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
  }
  return 'html' in content ? content.html : content.map(htmlOf).join('');
}

/** A template tag that escapes every value, unless the value is itself markup. */
export function markup(parts: TemplateStringsArray, ...values: Content[]): Markup {
  return { html: parts.map((part, at) => part + htmlOf(values[at])).join('') };
}

/** A paragraph, or nothing when there is no text for it. */
export function paragraph(className: string, text: string | null | undefined | false): Content {
  return text && markup`<p class="${className}">${text}</p>`;
}
