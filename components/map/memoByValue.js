import { replaceEqualDeep } from '@tanstack/react-query';
import { memo } from 'react';

/** Memoises `Component` on deeply equal props, so a refetch of the same data renders nothing. */
export const memoByValue = (Component) =>
  memo(Component, (previous, next) => replaceEqualDeep(previous, next) === previous);
