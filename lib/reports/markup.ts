/** HTML that is safe as it stands. Every plain string is text, and is escaped on its way in. */
export interface Markup {
  readonly html: string;
}

export type Content = Markup | string | number | false | null | undefined | readonly Content[];

const escapeHtml = (text: string): string =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

function htmlOf(content: Content): string {
  if (content === false || content === null || content === undefined) return '';
  if (typeof content !== 'object') return escapeHtml(String(content));
  return 'html' in content ? content.html : content.map(htmlOf).join('');
}

export const markup = (parts: TemplateStringsArray, ...values: Content[]): Markup => ({
  html: parts.reduce((html, part, index) => html + htmlOf(values[index - 1]) + part),
});

/** Each on a line of its own. Blank ones are left out. */
export const lines = (...items: Content[]): Content =>
  items.filter(Boolean).map((item) => markup`<div>${item}</div>`);

const styled =
  (className: string) =>
  (text: string | undefined): Content =>
    !!text && markup`<span class="${className}">${text}</span>`;

export const code = styled('code');
export const quiet = styled('quiet');
export const strong = styled('strong');

/** Keeps the writer's line breaks, but no run of them that could leave a page blank. */
export const prose = (text: string | undefined): Content =>
  styled('prose')(text?.trim().replace(/(\r\n?|\n)\s*[\r\n]/g, '\n\n'));

export type Fact = readonly [label: string, value: Content, wide?: boolean];

/** Labelled values side by side. Blank ones are left out. */
export const facts = (list: readonly Fact[]): Content =>
  list.map(
    ([label, value, wide]) =>
      !!value && markup`<div class="fact${wide && ' wide'}"><div class="label">${label}</div>${value}</div>`,
  );
