type FlagProps<Name extends string> = {
  label: string;
  of: Record<NoInfer<Name>, boolean>;
  name: Name;
};

/** A checkbox that sets a fake's boolean field. */
const Flag = <Name extends string>({label, of, name}: FlagProps<Name>) => (
  <label>
    <input
      type="checkbox"
      defaultChecked={of[name]}
      onChange={({target}) => (of[name] = target.checked)}
    />
    {label}
  </label>
);

export default Flag;
