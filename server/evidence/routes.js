const evidenceRoutes = async (app) => {
  app.get('/evidence-key', (request, reply) =>
    reply.type('application/x-pem-file').send(app.signingKey.publicPem),
  );
};

export default evidenceRoutes;
