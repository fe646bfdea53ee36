import { useId } from 'react';

/** `options` maps each value to its label. */
export const SelectField = ({ label, options, onChange, ...selectProps }) => {
  const id = useId();
  return (
    <div className="panel-field">
      <label htmlFor={id}>{label}</label>
      <select
        id={id}
        {...selectProps}
        onChange={event => onChange(event.target.value)}
      >
        {Object.entries(options).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </div>
  );
};
