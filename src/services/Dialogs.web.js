/* eslint-disable no-alert */
export const confirm = async ({title, message}) =>
  window.confirm([title, message].filter(Boolean).join('\n\n'));

export const openSystemSettings = () =>
  window.alert(
    'A page cannot open the system settings. Choose Allow to turn alerts on here.',
  );
