import React, {useState} from 'react';
import {checkProfile} from '../../rules/userInput';
import useAction from '../hooks/useAction';
import Field from './Field';

// A profile field that saves when editing ends. What was typed stays until the server has it.
const SavedField = ({name, value, onSave, ...props}) => {
  const [draft, setDraft] = useState(null);
  const [problem, setProblem] = useState(null);
  const {run, error, isOffline} = useAction();

  const save = () => {
    if (draft === null) {
      return;
    }
    const checked = checkProfile({[name]: draft});
    setProblem(checked.fields?.[name]);
    if (checked.value) {
      run(async () => {
        await onSave(checked.value);
        setDraft(current => (current === draft ? null : current));
      });
    }
  };

  return (
    <Field
      value={draft ?? value ?? ''}
      onChangeText={setDraft}
      onBlur={save}
      readOnly={isOffline}
      returnKeyType="done"
      error={
        problem ??
        (error && `Not saved. ${error.fields?.[name] ?? error.message}`)
      }
      {...props}
    />
  );
};

export default React.memo(SavedField);
