// Core imports its catalogue as bundlers allow, without the attribute that Node asks for.
export function load(url, context, next) {
  return next(url, url.endsWith('.json') ? { ...context, importAttributes: { type: 'json' } } : context);
}
