import {getEmulatorFirestore} from './emulatorFirestore';
import {host, ports, previewUrl} from './ports';
import {startServices} from './stack/startServices';
import {withSupervisor} from './stack/withSupervisor';
import {testLogins} from './testLogins';

function printInstructions(): void {
    const labelWidth = Math.max(...testLogins.map(({label}) => label.length));
    const lines = [
        '',
        `Gleanway is running at ${previewUrl}`,
        `Metro for a phone: http://${host}:${ports.metro}/`,
        '',
        'Test logins (fictional):',
        ...testLogins.map(({label, phone}) => `  ${label.padEnd(labelWidth)}  ${phone}`),
        '',
        'Each sign-in code is printed here when it is sent. Press Ctrl-C to stop.',
    ];
    console.log(lines.join('\n'));
}

function subscribeToTextMessages(onMessage: (phone: string, text: string) => void): () => void {
    let isInitialSnapshot = true;
    return getEmulatorFirestore()
        .collection('devSmsMessages')
        .onSnapshot(snapshot => {
            // The initial snapshot holds the codes that seeding has already used.
            const changes = isInitialSnapshot ? [] : snapshot.docChanges();
            isInitialSnapshot = false;
            for (const {doc} of changes.filter(({type}) => type === 'added')) {
                onMessage(doc.get('phone'), doc.get('text'));
            }
        }, console.error);
}

void withSupervisor(async supervisor => {
    await startServices(supervisor, {shouldServePhone: true});
    supervisor.addCleanup(subscribeToTextMessages((phone, text) => console.log(`SMS to ${phone}: ${text}`)));
    printInstructions();
    return supervisor.aborted;
});
