"""Signs transactions as the App Store does, with a generated certificate chain."""

import base64
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding

INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
RECEIPT_SIGNING_OID = "1.2.840.113635.100.6.11.1"
DER_NULL = b"\x05\x00"


@dataclass(frozen=True)
class KeyPair:
    private_key: ec.EllipticCurvePrivateKey
    certificate: x509.Certificate

    @property
    def certificate_der(self):
        return self.certificate.public_bytes(Encoding.DER)


def create_key_usage(*, is_authority):
    return x509.KeyUsage(
        digital_signature=not is_authority,
        key_cert_sign=is_authority,
        crl_sign=is_authority,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        encipher_only=False,
        decipher_only=False,
    )


def issue_certificate(common_name, *, is_authority, issuer=None, marker_oid=None):
    private_key = ec.generate_private_key(ec.SECP256R1())
    signing_key = issuer.private_key if issuer else private_key
    subject = x509.Name.from_rfc4514_string(f"CN={common_name}")
    now = datetime.now(UTC)
    subject_key_id = x509.SubjectKeyIdentifier.from_public_key(private_key.public_key())
    issuer_key_id = x509.AuthorityKeyIdentifier.from_issuer_public_key(signing_key.public_key())
    builder = (
        x509.CertificateBuilder()
        .subject_name(subject)
        .issuer_name(issuer.certificate.subject if issuer else subject)
        .public_key(private_key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(now - timedelta(days=1))
        .not_valid_after(now + timedelta(days=1))
        .add_extension(x509.BasicConstraints(ca=is_authority, path_length=None), critical=True)
        .add_extension(create_key_usage(is_authority=is_authority), critical=True)
        .add_extension(subject_key_id, critical=False)
        .add_extension(issuer_key_id, critical=False)
    )
    if marker_oid:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), DER_NULL)
        builder = builder.add_extension(marker, critical=False)
    return KeyPair(private_key, builder.sign(signing_key, hashes.SHA256()))


class TransactionSigner:
    def __init__(self):
        root = issue_certificate("Root", is_authority=True)
        intermediate = issue_certificate(
            "Intermediate", is_authority=True, issuer=root, marker_oid=INTERMEDIATE_OID
        )
        self._leaf = issue_certificate(
            "Leaf", is_authority=False, issuer=intermediate, marker_oid=RECEIPT_SIGNING_OID
        )
        self._chain = [self._leaf, intermediate, root]
        self.root_certificate = root.certificate_der

    def sign_payload(self, payload):
        x5c = [base64.b64encode(key_pair.certificate_der).decode() for key_pair in self._chain]
        signing_key = jwt.Key.load(self._leaf.private_key, "ES256")
        return jwt.encode(payload, signing_key, algorithm="ES256", headers={"x5c": x5c})
