import nodemailer from 'nodemailer';

/** Delivers a nodemailer message to the test server's SMTP listener. Rejects with its `responseCode`. */
export function deliverEmail({ smtpListener }, message) {
  return nodemailer.createTransport({ host: '127.0.0.1', port: smtpListener.port }).sendMail(message);
}

export async function getForwardingAddress(user): Promise<string> {
  return (await user.get('/me/forwarding-address')).body.address;
}
