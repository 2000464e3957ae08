import structlog

logger = structlog.get_logger()


class LoggingMailSender:
    async def send_to_user(self, *, address: str, subject: str, body: str) -> None:
        logger.info("mail", to=address, subject=subject, body=body)

    async def send_to_operator(self, *, subject: str, body: str) -> None:
        logger.info("mail", to="operator", subject=subject, body=body)
