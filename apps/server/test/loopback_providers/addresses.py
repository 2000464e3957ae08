def get_base_urls(port: int) -> dict[str, str]:
    origin = f"http://127.0.0.1:{port}"
    return {
        "openai": f"{origin}/openai/v1",
        "anthropic": f"{origin}/anthropic",
        "google": f"{origin}/google",
        "local": f"{origin}/local/v1",
    }
