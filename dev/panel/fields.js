export function Field({ label, children }) {
  return (
    <label style={styles.field}>
      {label}
      {children}
    </label>
  );
}

export function Choice({ label, options, value, onChange }) {
  return (
    <Field label={label}>
      <select value={value} onChange={(event) => onChange(event.target.value)}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </Field>
  );
}

export function Toggle({ label, value, onChange }) {
  return (
    <Field label={label}>
      <input type="checkbox" checked={value} onChange={(event) => onChange(event.target.checked)} />
    </Field>
  );
}

export function NumberField({ label, value, step, onChange }) {
  return (
    <Field label={label}>
      <input
        type="number"
        step={step}
        value={value}
        onChange={(event) => onChange(Number(event.target.value))}
      />
    </Field>
  );
}

const styles = {
  field: { display: 'grid', gridTemplateColumns: '1fr 55%', alignItems: 'center', gap: 8 },
};
