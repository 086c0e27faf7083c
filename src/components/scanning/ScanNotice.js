import { Banner } from '../Banner';

export function ScanNotice({ scanner: { notice } }) {
  if (!notice) return null;
  return <Banner icon={notice.tone === 'success' ? 'checkmark-circle' : undefined} {...notice} />;
}
