import React, {useCallback, useState} from 'react';
import Button from './Button';

// Shows the chosen one of `options`, a list of {value, label}, and offers the rest in a bottom sheet.
const SheetPicker = ({title, value, options, onChange, ...props}) => {
  const [open, setOpen] = useState(false);
  const show = useCallback(() => setOpen(true), []);
  const hide = useCallback(() => setOpen(false), []);
  const {label} = options.find(option => option.value === value);
  // Not imported above, which would add the sheet's libraries to start-up.
  const OptionSheet = open && require('./OptionSheet').default;
  return (
    <>
      <Button
        {...props}
        look="link"
        icon="down"
        title={label}
        aria-label={`${title}: ${label}`}
        onPress={show}
      />
      {open && (
        <OptionSheet {...{title, value, options, onChange}} onClose={hide} />
      )}
    </>
  );
};

export default React.memo(SheetPicker);
