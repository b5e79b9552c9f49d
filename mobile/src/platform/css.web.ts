import type { CSSProperties } from 'react';
import { StyleSheet } from 'react-native';

interface Css {
  className: string;
  style?: CSSProperties;
}

/** One step along a list of styles. */
interface Branch {
  next?: WeakMap<object, Branch>;
  css?: Css;
}

// Called as a function, react-native-web's StyleSheet merges styles into class names, and remembers none of it.
const merge = StyleSheet as unknown as (styles: unknown[]) => [string, CSSProperties | null];
const root: Branch = {};

function branchOf(from: Branch, style: unknown): Branch {
  if (Array.isArray(style)) return style.reduce(branchOf, from);
  if (!style) return from;
  from.next ??= new WeakMap();
  const branch = from.next.get(style) ?? {};
  from.next.set(style, branch);
  return branch;
}

/** The attributes that give an element a React Native style, worked out once for each combination. */
export function cssOf(style: unknown): Css {
  const branch = branchOf(root, style);
  if (!branch.css) {
    const [classes, inline] = merge([style]);
    branch.css = { className: `bare ${classes}`, style: inline ?? undefined };
  }
  return branch.css;
}
