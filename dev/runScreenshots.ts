import {startServices} from './stack/startServices';
import {withSupervisor} from './stack/withSupervisor';

void withSupervisor(async supervisor => {
    await startServices(supervisor);
    const args = ['playwright', 'test', '--config', 'dev/screenshots', ...process.argv.slice(2)];
    return (await supervisor.runCommand({command: 'npx', args})) ? 0 : 1;
});
