// JavaScript, because the types of socket.io would add Node's globals to the app's type check.
import {once} from 'node:events';
import {createServer} from 'node:http';
import {Server} from 'socket.io';

/** A loopback Socket.IO server with the API's handshake. It replays `events` to each subscriber. */
export class ReplayServer {
  validToken = 'valid-token';
  businessId = 'business-aurora';
  /** @type {[eventName: string, payload: object][]} */
  events = [];
  /** @type {string[]} */
  receivedTokens = [];

  /** @returns {Promise<string>} The server's URL. */
  async start() {
    const httpServer = createServer();
    this.server = new Server(httpServer, {transports: ['websocket']});
    this.server.use(({handshake}, next) => {
      const {token} = handshake.auth;
      this.receivedTokens.push(token);
      next(token === this.validToken ? undefined : new Error('unauthorized'));
    });
    this.server.on('connection', socket => {
      socket.on('subscribe', ({businessId}, acknowledge) => {
        const ok = businessId === this.businessId;
        acknowledge({ok});
        if (ok) {
          this.events.forEach(event => socket.emit(...event));
        }
      });
    });
    await once(httpServer.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${httpServer.address().port}`;
  }

  dropTransports() {
    this.server.sockets.sockets.forEach(socket => socket.conn.close());
  }

  disconnectClients() {
    this.server.disconnectSockets();
  }

  async stop() {
    await this.server.close();
  }
}
