import { useLastShare } from '../services/shareSheet';

export function ShareSection() {
  const file = useLastShare(state => state.file);
  return (
    <fieldset>
      <legend>Simulated share sheet</legend>
      {file ? (
        <a href={file.uri} target="_blank" rel="noreferrer">
          Open the last shared PDF
        </a>
      ) : (
        <output>A shared PDF is downloaded.</output>
      )}
    </fieldset>
  );
}
