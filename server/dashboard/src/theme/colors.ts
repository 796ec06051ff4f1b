import {
  colorsTuple,
  type CSSVariablesResolver,
  type VariantColorResolverResult,
  type VariantColorsResolverInput,
} from '@mantine/core';

export type Tone = 'primary' | 'success' | 'warning' | 'danger';

function getToken(name: string): string {
  return `var(--color-${name})`;
}

/** The tokens follow the color scheme themselves, so all ten shades of a tone are the same. */
export const colors = {
  primary: colorsTuple(getToken('primary')),
  success: colorsTuple(getToken('success')),
  warning: colorsTuple(getToken('warning')),
  danger: colorsTuple(getToken('danger')),
};

export function resolveVariantColors({
  color = 'primary',
  variant,
}: VariantColorsResolverInput): VariantColorResolverResult {
  // Mantine's own components also ask for colors that are not a Tone, such as gray.
  const tone = color in colors ? color : 'primary';
  const solid = getToken(tone);
  const tint = getToken(`${tone}-tint`);
  const base = {
    background: 'transparent',
    hover: tint,
    color: solid,
    border: '1px solid transparent',
  };

  switch (variant) {
    case 'filled':
      return {
        ...base,
        background: solid,
        hover: `color-mix(in srgb, ${solid} 88%, white)`,
        color: getToken('on-primary'),
      };
    case 'light':
      return { ...base, background: tint, hover: `color-mix(in srgb, ${tint} 92%, ${solid})` };
    case 'outline':
      return { ...base, border: `1px solid ${solid}` };
    case 'default':
      return { ...base, background: getToken('surface'), border: 'var(--border)' };
    default:
      return base;
  }
}

/** Mantine's stylesheets read gray shades in the light scheme and dark shades in the dark one. */
const MANTINE_VARIABLES = {
  '--mantine-color-body': getToken('surface'),
  '--mantine-color-text': getToken('text'),
  '--mantine-color-dimmed': getToken('text-secondary'),
  '--mantine-color-placeholder': getToken('text-secondary'),
  '--mantine-color-error': getToken('danger'),
  '--mantine-color-anchor': getToken('primary'),
  '--mantine-color-default-border': getToken('border'),
  '--mantine-color-disabled': getToken('border'),
  '--mantine-color-disabled-color': getToken('text-secondary'),
  '--mantine-color-gray-0': getToken('hover'),
  '--mantine-color-gray-1': getToken('primary-tint'),
  '--mantine-color-gray-2': getToken('border'),
  '--mantine-color-gray-3': getToken('border'),
  '--mantine-color-dark-0': getToken('text'),
  '--mantine-color-dark-4': getToken('border'),
  '--mantine-color-dark-5': getToken('primary-tint'),
  '--mantine-color-dark-6': getToken('surface'),
  '--mantine-color-dark-7': getToken('hover'),
};

export function resolveCssVariables(): ReturnType<CSSVariablesResolver> {
  return { variables: {}, light: MANTINE_VARIABLES, dark: MANTINE_VARIABLES };
}
