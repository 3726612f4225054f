import Callout from './Callout';

/** Shows each distinct one of `warnings` in a `Callout`. */
export default function WarningList({warnings}) {
  const warningsByText = new Map(
    warnings.map((warning) => [warning.title + warning.message, warning]),
  );
  return Array.from(warningsByText, ([text, warning]) => (
    <Callout key={text} {...warning} />
  ));
}
