import * as icons from 'ionicons/icons';

export type IconName = Exclude<keyof typeof icons, 'default'>;

/** Returns decorative `<svg>` markup. Ionicons exports each icon as a data URL. */
export function renderIcon(name: IconName): string {
  return icons[name].replace('data:image/svg+xml;utf8,<svg', "<svg aria-hidden='true'");
}
