/** Supplies the import attribute that Node requires for JSON, and that the app's bundlers do not. */
export async function resolve(specifier, context, nextResolve) {
  const resolution = await nextResolve(specifier, context);
  return specifier.endsWith('.json')
    ? { ...resolution, importAttributes: { type: 'json' } }
    : resolution;
}
