import escapeHtml from 'escape-html';

/** Markup that is safe to put in a page as it is. */
export interface Html {
  markup: string;
}

type Part = string | Html | Html[];

const toMarkup = (part: Part): string =>
  [part]
    .flat()
    .map((piece) => (typeof piece === 'string' ? escapeHtml(piece) : piece.markup))
    .join('');

/** A template in which every string is escaped. */
export const safe = (raw: TemplateStringsArray, ...parts: Part[]): Html => ({
  markup: String.raw({ raw }, ...parts.map(toMarkup)),
});

// Mail programs ignore style sheets, so the app's colours are written in.
export const styles = {
  button:
    'display:inline-block;padding:14px 24px;border:0;border-radius:14px;background:#2563eb;color:#fff;font:inherit;font-weight:600;text-decoration:none',
  quiet: 'color:#475569;font-size:13px',
};

/** The frame of an email, and of a page that an email links to. */
export const page = (title: string, body: Html): string =>
  safe`<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1"><title>${title}</title></head>
<body style="margin:0;padding:14px;background:#f8fafc;color:#0f172a;font:15px/1.45 Inter,system-ui,Arial,sans-serif">
<div role="main" style="max-width:520px;margin:auto;border:1px solid #e2e8f0;border-radius:16px;background:#fff;overflow:hidden;overflow-wrap:anywhere">
<div style="padding:16px 22px;background:#0a1c63;color:#fff;font-size:19px;font-weight:700">Earlybell</div>
<div style="padding:22px 22px 8px"><h1 style="margin:0;font-size:22px;line-height:28px">${title}</h1>${body}</div>
</div>
</body>
</html>`.markup;
