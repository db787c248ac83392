import socket

PRODUCTION_ENVIRONMENT = {
    "DATABASE_URL": "postgresql://localhost/unused",
    "REDIS_URL": "redis://localhost/0",
    "PUBLIC_URL": "https://api.kickslot.test",
    "TOKEN_SECRET": "5f0c1d7be2a94c38a6d1f09b7e43c2aa8d",
    "TERMS_URL": "https://kickslot.test/terms",
    "PRIVACY_URL": "https://kickslot.test/privacy",
    "SUPPORT_URL": "https://kickslot.test/support",
    "SMTP_HOST": "127.0.0.1",
    "EMAIL_FROM": "Kickslot <hello@kickslot.test>",
    "PAYMENT_GATEWAY_FACTORY": "unittest.mock:Mock",
}


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]
