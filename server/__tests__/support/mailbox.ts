import {EventEmitter, once} from 'node:events';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

/** A real SMTP server on loopback, which wants a password. */
export async function openMailbox() {
    const unread: any[] = [];
    const arrivals = new EventEmitter();
    const server = new SMTPServer({
        disabledCommands: ['STARTTLS'],
        disableReverseLookup: true,
        onAuth: ({username, password}, _session, done) =>
            password === 'p@ss' ? done(null, {user: username}) : done(new Error('Wrong password')),
        async onData(stream, {envelope}, done) {
            unread.push({...(await simpleParser(stream)), recipients: envelope.rcptTo.map(({address}) => address)});
            arrivals.emit('mail');
            done();
        },
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    return {
        url: `smtp://operator:p%40ss@127.0.0.1:${server.server.address().port}`,
        async next() {
            if (unread.length === 0) {
                await once(arrivals, 'mail');
            }
            return unread.shift();
        },
        close: () => new Promise(resolve => server.close(resolve)),
    };
}
