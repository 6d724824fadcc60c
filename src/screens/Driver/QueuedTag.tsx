import {Tag} from '../../components/Tag';

export function QueuedTag() {
    return <Tag label="Queued" tone="warning" icon="cloud-upload-outline" />;
}
