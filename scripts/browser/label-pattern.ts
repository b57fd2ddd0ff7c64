/** Matches the accessibility label `name`, also when further parts follow it: "name, caption". */
export function createLabelPattern(name: string | RegExp): RegExp {
  if (typeof name !== 'string') return name;
  const escapedName = name.replaceAll(/[$()*+.?[\\\]^{|}]/g, '\\$&');
  return new RegExp(`^${escapedName}(, |$)`);
}
