import { createServer } from 'node:http'
import { once } from 'node:events'
import sirv from 'sirv'

const LOOPBACK = '127.0.0.1'

/** Serves a folder to this machine only. Port 0 takes any free port. */
export async function serveFolder(folder, port) {
    // `dev` looks files up at each request, so a new build shows on reload.
    const server = createServer(sirv(folder, { dev: true, etag: true }))
    await once(server.listen(port, LOOPBACK), 'listening')
    return {
        url: `http://${LOOPBACK}:${server.address().port}`,
        async close() {
            server.close()
            server.closeAllConnections()
            await once(server, 'close')
        },
    }
}
