import { startStandInServer } from './standInServer';

const DEFAULT_PORT = 8787;

const port = Number(process.env.AUTH_SERVER_PORT ?? DEFAULT_PORT);

// Like Metro, it listens on every interface, so that a phone on the same network can connect.
startStandInServer({ listenOptions: { port } }).then(
  ({ url }) => console.log(`The stand-in auth server is listening at ${url}`),
  (error) => {
    console.error(`Cannot listen on AUTH_SERVER_PORT ${port}: ${String(error)}`);
    process.exitCode = 1;
  },
);
