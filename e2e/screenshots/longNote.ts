export const LONG_NOTE = 'Stayed until the light went and the tide took the last of the sand. '
  .repeat(5)
  .slice(0, 280);
