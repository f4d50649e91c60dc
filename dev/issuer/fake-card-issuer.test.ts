import { testCardIssuerContract } from '@corporate-card/test/support/card-issuer-contract';
import { useTestServer } from '@corporate-card/test/support/server';

testCardIssuerContract(useTestServer());
